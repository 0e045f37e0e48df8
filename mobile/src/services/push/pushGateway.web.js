export { createLocalPushGateway as createPushGateway } from './localPushGateway';
