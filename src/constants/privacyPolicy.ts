/** Every sentence describes behaviour of this app; change it together with that behaviour. */
export const PRIVACY_SECTIONS = [
  {
    title: 'What Evenfall keeps',
    paragraphs: [
      'The visits, providers, photos, receipts and settings that you add, and whether you have Premium. They are stored in the app’s private space on this phone. We never receive them.',
      'Evenfall keeps your records and images out of iCloud and Google backups. If you lose this phone or remove the app, only a backup file that you made can bring them back. Android’s direct phone-to-phone transfer can carry them to a new phone.',
    ],
  },
  {
    title: 'Photos and receipts',
    paragraphs: [
      'Evenfall sees only the images that you take or choose. It saves its own copy without location or camera details, and adds nothing to your photo library.',
      'Receipts are read on this phone. A receipt’s image is saved only if you choose to keep it.',
    ],
  },
  {
    title: 'Files that you share',
    paragraphs: [
      'A PDF, CSV or backup file leaves this phone only when you share it, and goes where you send it. These files aren’t encrypted, so anyone who has one can read it.',
    ],
  },
  {
    title: 'Reminders and widgets',
    paragraphs: [
      'Reminders are scheduled on this phone. They name no zone unless you turn that on.',
      'With Premium, Evenfall gives its widgets your upcoming zones and their dates. That short list is kept on this phone and marked to be left out of cloud backups. While app lock is on, the list has no zone names.',
    ],
  },
  {
    title: 'Subscriptions',
    paragraphs: [
      'The App Store or Google Play handles payment under its own privacy policy. Evenfall asks the store for prices and whether you subscribe. It never sees your payment details, and the store never sees your log.',
    ],
  },
  {
    title: 'App lock',
    paragraphs: [
      'Your phone checks your face, fingerprint or passcode and tells Evenfall only whether it matched. App lock keeps others out of the app; it adds no encryption to your phone’s own.',
    ],
  },
  {
    title: 'Deleting',
    paragraphs: [
      'Delete all data, in Settings, deletes your visits, providers, photos, receipts and reminders from this phone. Your settings and subscription stay, as do files that you shared. This is ordinary deletion, not a secure erase of the phone’s storage.',
    ],
  },
];
