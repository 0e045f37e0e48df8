export const SLOT_LOOKS = {
  morning: { label: 'Morning', icon: 'sunny-outline' },
  evening: { label: 'Evening', icon: 'moon-outline' },
};
