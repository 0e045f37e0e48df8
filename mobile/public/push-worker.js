// The worker's handlers for Web Push. offline-worker.js loads this file.
