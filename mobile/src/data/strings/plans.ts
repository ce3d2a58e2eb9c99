export const plans = {
  title: 'Plans',
  intro: 'More tutor checks and practice sets each month. The whiteboard is always free.',
  names: { free: 'Free', study: 'Study', pro: 'Pro' },
  periods: { monthly: 'Monthly', annual: 'Annual' },
  billingPeriod: 'Billing period',
  price: { monthly: '{{price}} a month', annual: '{{price}} a year' },
  checks: '{{count}} tutor checks a month',
  creations: '{{count}} creations a month',
  noOverage: 'No overage charges, ever',
  featured: 'For one course',
  choose: 'Choose {{plan}}',
  current: 'Current plan',
  active: 'You are on the {{plan}} plan.',
  smallPrint: 'Allowances reset every month, on annual plans too. What you do not use does not carry over.',
  local: 'Purchases here are local ones: no store is connected and no money is charged.',
  pricesFailed: 'The prices could not be loaded.',
  restore: 'Restore purchases',
  nothingToRestore: 'There is no active purchase to restore.',
  manage: 'Manage subscription',
  localStore: {
    title: 'Local subscription',
    purchase:
      '{{plan}} ({{period}}), bought on {{date}}. It cost nothing and does not renew, so there is nothing to cancel.',
    none: 'No local purchase has been made on this device.',
  },
  legal: {
    terms: {
      title: 'Terms of use',
      text: 'The tutor can be wrong, so verify important work. Your notebooks and sources remain yours; upload only what you have the right to use.\n\nA plan gives a monthly allowance of tutor checks and creations. Only a successful answer uses one. Unused allowance does not carry over, and there are no overage charges.\n\nA subscription is billed, renewed and cancelled through the store where you bought it. When it ends you return to the Free plan, and keep all of your work.',
    },
    privacy: {
      title: 'Privacy',
      text: 'Your work stays on this device. Nothing is sent until you choose "Allow AI Tutor", and then only what each request needs.\n\nOur service keeps a tutor request for a day at most, and a source until you delete it or withdraw AI permission. Accounts are anonymous: we hold no name or email address.\n\nCrash reports, where they are turned on, hold none of your work. You can erase your account in Settings.',
    },
  },
} as const;
