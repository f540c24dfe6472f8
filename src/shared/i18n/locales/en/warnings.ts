export const warnings = {
  staleData: {
    title: 'This may be out of date',
    message: 'The server is not answering.',
    updatedAt: 'Last updated: {{time}}',
  },
  settingEffects: {
    title: 'Save this change?',
    message: "Each affected shipment's timeline will record it.",
    zone_changed_one: '{{count, number}} waiting shipment changes zone',
    zone_changed_other: '{{count, number}} waiting shipments change zone',
    zone_removed_one:
      '{{count, number}} waiting shipment is left without a zone',
    zone_removed_other:
      '{{count, number}} waiting shipments are left without a zone',
    attempt_limit_lowered_one:
      '{{count, number}} shipment runs out of attempts and goes to Review',
    attempt_limit_lowered_other:
      '{{count, number}} shipments run out of attempts and go to Review',
    attempt_limit_raised_one:
      '{{count, number}} shipment with no attempts left gets another',
    attempt_limit_raised_other:
      '{{count, number}} shipments with no attempts left get another',
    today_moved_forward_one:
      'Today becomes {{date}}, and {{count, number}} more shipment is due',
    today_moved_forward_other:
      'Today becomes {{date}}, and {{count, number}} more shipments are due',
    today_moved_back_one:
      'Today becomes {{date}}, and {{count, number}} shipment is no longer due',
    today_moved_back_other:
      'Today becomes {{date}}, and {{count, number}} shipments are no longer due',
  },
  ownAccount: {
    title: 'This is your own account',
    deactivation:
      'You will be signed out, and only another administrator can let you back in.',
    roleChange:
      'Only another administrator can make you an administrator again.',
  },
  otherUploads: {
    title_one:
      '{{count, number}} proof of another user is waiting on this phone',
    title_other:
      '{{count, number}} proofs of other users are waiting on this phone',
  },
};
