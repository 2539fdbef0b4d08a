export const taxCredit = {
  title: 'Estimated {{year}} tax credit',
  progress: '{{contributed}} paid in · Credit on up to {{limit}}',
  additional: 'Add {{amount}} for {{credit}} more credit',
  contribute: 'Contribute {{amount}}',
  limitReached: 'You’ve reached this year’s full credit. Paying in more won’t raise it.',
  salary: 'Your yearly salary',
  salaryBands: { lower: 'Up to ₩55M', higher: 'Over ₩55M' },
  rate: 'Estimated at {{ratePct}}%.',
  defaultRate: 'Estimated at {{ratePct}}% until you choose.',
  disclaimer: 'Only Ondam pensions are counted, and the credit can’t exceed the tax you owe.',
  preview: {
    once: 'Adds about {{credit}} to your tax credit',
    monthly: 'Adds about {{credit}} to this year’s tax credit',
  },
  previewWithoutCredit: {
    once: 'You already have this year’s full tax credit',
    monthly: 'Your other pensions will use up this year’s tax credit',
  },
  failed: 'We couldn’t load your tax credit.',
};
