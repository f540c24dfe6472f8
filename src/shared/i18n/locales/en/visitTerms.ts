export const visitTerms = {
  visitTerms: {
    window: 'Time window',
    windowFrom: 'After {{time}}',
    windowUntil: 'Before {{time}}',
    anyTime: 'Any time',
    reversedWindow: 'Must not be before the start.',
    collect: 'Collect {{amount}}',
    collectHint: 'Leave it blank if the driver collects nothing.',
  },
  timeField: {hour: 'Hour', minute: 'Minutes', done: 'Done'},
  moreOptions: {title: 'More options'},
};
