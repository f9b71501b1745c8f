export const activity = {
  title: 'Activity log',
  category: 'Kind',
  categories: { all: 'All', money: 'Money', marks: 'Marks', students: 'Students', roles: 'Team' },
  when: 'When',
  change: 'Change',
  actor: 'By',
  automatic: 'Automatic',
  emptyTitle: 'No changes yet',
  emptyMessage: 'Changes to money, marks, students and the team appear here, with who made them.',
};
