export const pins = {
  pins: {
    doubtfulCount_one: '{{count, number}} doubtful location',
    doubtfulCount_other: '{{count, number}} doubtful locations',
    correctAndPlanAgain: 'Correct locations, then plan again',
    searchInMaps: 'Search in Maps',
    saveAndNext: 'Save and next',
    sharedPin: 'This pin is for {{count, number}} shipments at this address',
    location: 'Location',
    learnedFrom: "Learned from {{driverName}}'s visit on {{date}}.",
    source: {
      exact: "From the client's coordinates or the address data.",
      street: 'Placed on its street from nearby addresses.',
      manual: 'Corrected by the office.',
      area: 'Only the center of the postal code.',
      approximate: 'Only a guess from the street or the city.',
      none: 'The address was not found.',
    },
    noAddressPoints: {
      title: 'No address data for your area',
      message:
        'Ask whoever runs your Tramo server to load the free address data of OpenAddresses. Meanwhile, Tramo learns each address from its first delivery, or when you correct its location.',
    },
    guess: {
      distance: 'The pin is only a guess, {{distance}} from here',
      advice: 'Go by the address, not by the pin.',
      confirm: 'Yes, I am at the address',
      proofDistance: '{{distance}} from a pin that was only a guess',
    },
  },
};
