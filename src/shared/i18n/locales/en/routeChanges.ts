export const routeChanges = {
  reschedule: {
    action: 'Reschedule',
    title: 'Reschedule {{trackingCode}}',
    leavesRoute: 'Another day takes it off its route',
    boxesReturn: 'Its boxes come back to the warehouse. No attempt is counted.',
    noAttempt: 'No attempt is counted.',
    confirm: 'Reschedule for {{date}}',
    done: 'Rescheduled for {{date}}',
  },
};
