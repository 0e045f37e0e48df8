// How statuses and slots are shown. A later server may send one that is not listed, which gets a plain look.

/** How each status of an order, a connection, an item or a queued write is shown. */
const STATUS_LOOKS = {
  pending: { label: 'Pending', icon: 'time-outline', tone: 'pending' },
  confirmed: { label: 'Confirmed', icon: 'checkmark', tone: 'info' },
  delivered: { label: 'Delivered', icon: 'checkmark-circle-outline', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle-outline', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'close', tone: 'danger' },
  accepted: { label: 'Accepted', icon: 'checkmark-circle-outline', tone: 'success' },
  disconnected: { label: 'Disconnected', icon: 'unlink-outline', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', icon: 'arrow-undo-outline', tone: 'neutral' },
  waiting: { label: 'Waiting to sync', icon: 'cloud-upload-outline', tone: 'neutral' },
  discarded: { label: 'Discarded', icon: 'trash-outline', tone: 'neutral' },
  notSent: { label: 'Not sent', icon: 'alert-circle-outline', tone: 'danger' },
  active: { label: 'Active', icon: 'checkmark-circle-outline', tone: 'success' },
  inactive: { label: 'Inactive', icon: 'eye-off-outline', tone: 'neutral' },
  paused: { label: 'Paused', icon: 'pause', tone: 'neutral' },
};

const SLOT_LOOKS = {
  morning: { label: 'Morning', icon: 'sunny-outline' },
  evening: { label: 'Evening', icon: 'moon-outline' },
};

/** "out_for_delivery" reads "Out for delivery". */
const labelFrom = (code) => code.replace(/[_-]/g, ' ').replace(/^./, (letter) => letter.toUpperCase());

/** `{ label, icon, tone }` */
export const statusLook = (status) =>
  STATUS_LOOKS[status] ?? { label: labelFrom(status), icon: 'ellipse-outline', tone: 'neutral' };

/** `{ label, icon }` */
export const slotLook = (slot) => SLOT_LOOKS[slot] ?? { label: labelFrom(slot), icon: 'time-outline' };
