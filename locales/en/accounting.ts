export const accounting = {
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
