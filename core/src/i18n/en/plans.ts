export const plans = {
  title: 'Plan',
  current: 'Current plan',
  summary: '{{batches}} batches and {{students}} students',
};
