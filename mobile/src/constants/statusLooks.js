/** How each status of an order, a connection, an item or a queued write is shown. */
export const STATUS_LOOKS = {
  pending: { label: 'Pending', icon: 'time-outline', tone: 'pending' },
  confirmed: { label: 'Confirmed', icon: 'checkmark', tone: 'info' },
  delivered: { label: 'Delivered', icon: 'checkmark-circle-outline', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle-outline', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'close', tone: 'danger' },
  accepted: { label: 'Accepted', icon: 'checkmark-circle-outline', tone: 'success' },
  disconnected: { label: 'Disconnected', icon: 'unlink-outline', tone: 'neutral' },
  waiting: { label: 'Waiting to sync', icon: 'cloud-upload-outline', tone: 'neutral' },
  notSent: { label: 'Not sent', icon: 'alert-circle-outline', tone: 'danger' },
  active: { label: 'Active', icon: 'checkmark-circle-outline', tone: 'success' },
  inactive: { label: 'Inactive', icon: 'eye-off-outline', tone: 'neutral' },
  paused: { label: 'Paused', icon: 'pause', tone: 'neutral' },
};
