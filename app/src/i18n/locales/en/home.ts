export const home = {
  greeting: 'Hello, {{name}}',
  greetingWithoutName: 'Hello',
  netWorthFailed: 'We couldn’t load your net worth.',
  openAssets: 'Net worth {{amount}}. See your assets',
  openAssetsWithChange: 'Net worth {{amount}}, {{change}} {{period}}. See your assets',
  addAsset: 'Add asset',
  groupCount: '{{group}}, {{contractCount}}',
  emptyMessage: 'When you take out an Ondam policy, pension, loan or fund, it appears here automatically.',
  guest: {
    title: 'Insurance, pension and assets in one place',
    message: 'Join with your mobile number.',
  },
};
