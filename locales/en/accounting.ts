export const accounting = {
  title: 'Accounting',
  caption: 'Accounts and transfer to DATEV',
  emptyTitle: 'Accounting is not set up',
  emptyMessage:
    'Ask your tax advisor for the DATEV consultant number, the client number and the chart of accounts.',
  setUp: 'Set up accounting',
  settings: 'Settings',
  edit: 'Edit settings and accounts',
  export: 'Export postings',
  variant: 'Variant',
  variants: {
    connect: { title: 'DATEV connect', caption: 'One batch of postings (EXTF)' },
    online_company: {
      title: 'DATEV Unternehmen online',
      caption: 'Cash ledger (XML) and postings for card sales',
    },
  },
  client: 'Client',
  consultantNumber: 'Consultant number',
  clientNumber: 'Client number',
  numberRange: 'Enter a number from {{min}} to {{max}}.',
  fiscalYearStart: 'Fiscal year starts in',
  chart: 'Chart of accounts',
  accountsHint: 'An empty field uses the standard account of {{chart}}.',
  cashAccounts: 'Cash accounts',
  otherAccounts: 'Other accounts',
  accounts: {
    transit: 'Cash in transit',
    cardClearing: 'Card clearing',
    revenue19: 'Revenue, 19 % VAT',
    revenue7: 'Revenue, 7 % VAT',
    revenueExempt: 'Revenue, exempt',
    shortage: 'Cash shortage',
    surplus: 'Cash surplus',
    privateWithdrawal: 'Private withdrawals',
    privateDeposit: 'Private deposits',
    wages: 'Wages',
    suspense: 'Suspense account',
  },
  endsLink: 'Saving ends the link to DATEV. You can then link it again.',
  links: {
    unavailable: {
      title: 'Upload is not available',
      caption: 'Your provider has not set up DATEV. Download the files from the archive instead.',
    },
    not_linked: {
      title: 'DATEV is not linked',
      caption: 'Link it to upload each accounting export. The sign-in opens in your browser.',
    },
    linked: {
      title: 'DATEV is linked',
      caption: 'Each accounting export is uploaded, and no closing twice.',
    },
    expired: {
      title: 'The link to DATEV has expired',
      caption: 'Link it again to resume uploads.',
    },
  },
  link: 'Link DATEV',
  unlink: 'Unlink DATEV',
  unlinkTitle: 'Unlink DATEV?',
  unlinkMessage: 'Uploads stop. Exports still go to the archive, where you can download them.',
  transfers: 'Transfers',
  noTransfers: 'Nothing has been uploaded yet.',
  closingCount_one: '{{count}} closing',
  closingCount_other: '{{count}} closings',
  transferStates: {
    pending: 'Sending',
    succeeded: 'Sent',
    partial: 'Partly sent',
    failed: 'Failed',
  },
  transferRemedies: {
    partial: 'Ask your tax advisor to check the import in DATEV.',
    failed: 'The next export of this month tries again.',
  },
  callback: {
    linked: { title: 'DATEV is linked', message: 'You can close this page and return to Foyer.' },
    expired: {
      title: 'This sign-in has expired',
      message: 'Return to Foyer and link DATEV again.',
    },
    refused: {
      title: 'DATEV was not linked',
      message:
        'DATEV did not grant access. Check the consultant and client number in Foyer, then try again.',
    },
    service_missing: {
      title: 'DATEV was not linked',
      message:
        'This DATEV client does not have the data service yet. Ask your tax advisor to order it.',
    },
  },
  errors: {
    accounting_not_configured: 'Enter the consultant and client number under Accounting first.',
    datev_unavailable:
      'Uploads to DATEV are not set up on this server. Ask your provider, or download the file.',
  },
};
