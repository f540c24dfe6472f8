export const publicPages = {
  publicPages: {
    section: 'For clients and recipients',
    title: 'Tracking links and portal',
    explanation:
      "Each shipment has a page for its recipient, whose link is in Share status and in the driver's message. A client's staff sign in at the portal: add them in Drivers and users, with the role Client.",
    shareAddress: "Share the portal's address",
    offTitle: 'Tracking links are off',
    offMessage:
      'The server does not know its public address. Ask whoever runs your Tramo server to set it.',
    phoneHint: 'Recipients can call it from their tracking page.',
  },
  trackingLink: {
    replace: 'Replace tracking link',
    replaceMessage:
      'The current link stops working for everyone who has it. Send the new one with Share status.',
    confirm: 'Replace link',
    replaced: 'Link replaced',
    invitation: 'Follow it here: {{url}}',
  },
  clientUploads: {
    title: 'Sent by clients',
    count_one: '{{count, number}} file',
    count_other: '{{count, number}} files',
  },
};
