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
  workload: {noRoute: 'No route', onTheRoad: 'On the road'},
  stopPosition: {
    cheapest: 'Best position',
    next: 'Next',
    newRoute: 'Separate route',
  },
  assignment: {
    action: 'Give to…',
    title: 'Give {{trackingCode}} to',
    nobody: 'Nobody yet',
    outcome: {
      pickup: 'It joins route {{number}} at once, and the driver is notified.',
      delivery:
        'It joins route {{number}}, and goes out once the driver loads it at the warehouse.',
      undispatched: 'It joins route {{number}}, which has not left yet.',
      newRoute: 'The driver gets a new route, which you then dispatch.',
    },
    receiptTitle: 'Its boxes must be at the warehouse',
    receiptMessage:
      'They are marked as received, and their labels are printed.',
    done: 'Added to route {{number}}, with {{driverName}}',
  },
  addStops: {
    onHold: 'On hold',
    confirm_one: 'Add {{count, number}} stop',
    confirm_other: 'Add {{count, number}} stops',
    done_one: '{{count, number}} stop added',
    done_other: '{{count, number}} stops added',
  },
  stopSelection: {
    visitNext: 'Visit next',
    reorderPurpose: 'To another position on this route',
    move: {one: 'Move to another route', rest: 'Move from here to the end'},
    transfer: {
      one: 'Transfer to another driver',
      rest: 'Transfer from here to the end',
    },
  },
  moveStops: {
    title: 'Move stops',
    toRoute: 'To a route',
    toDriver: 'To a new route for',
    confirm_one: 'Move {{count, number}} stop',
    confirm_other: 'Move {{count, number}} stops',
    done: 'Moved to route {{number}}, with {{driverName}}',
    noneLeft: 'Those stops have already left this route.',
  },
  fullVan: {
    action: 'Van is full',
    message_one:
      'The stop that is not loaded goes on another route. No box is marked missing.',
    message_other:
      'The {{count, number}} stops that are not loaded go on another route. No box is marked missing.',
  },
  addedLoad: {hint: 'An added stop goes out once all its boxes are scanned.'},
  routeArea: {
    title: "The new address is outside the route's area",
    message: 'The address is saved, and {{driverName}} still has the stop.',
    keep: 'Keep it on this route',
  },
};
