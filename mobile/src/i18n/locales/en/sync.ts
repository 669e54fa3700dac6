export const sync = {
  title: 'Cloud sync',
  starting: 'Opening…',
  account: 'Account',
  syncNow: 'Sync now',
  lastSync: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  unsent_one: '{{count, number}} note pending',
  unsent_other: '{{count, number}} notes pending',
  stopped: 'Sync has stopped. Sign in again from Settings.',
  states: {
    off: {
      title: 'Your notes, on every device',
      message:
        'Write on one device and carry on with another. Everything still works offline.',
      action: 'Connect cloud drive',
    },
    idle: {
      title: 'Up to date',
      message: 'Notes, folders, tags and colours sync as you write.',
    },
    syncing: {
      title: 'Syncing…',
      message: 'You can keep writing in the meantime.',
    },
    refused: {
      title: 'Some changes were not synced',
      message: 'They are safe on this device.',
    },
    failed: {
      title: 'Could not sync',
      message:
        'Your notes are safe on this device, and Inktally will try again.',
    },
    reconnect: {
      title: 'Reconnect your cloud drive',
      message:
        'Your sign-in has ended. Your notes are safe on this device, and will sync once you sign in again.',
      action: 'Reconnect',
    },
  },
  failures: {
    unreachable: 'The server could not be reached. You may be offline.',
    timeout: 'The server took too long to answer.',
    unavailable: 'The server is having trouble just now.',
    badAnswer: 'No Inktally server answered at that address.',
    rateLimited: 'Too many attempts. Wait a while, then try again.',
    signedOut: 'Your sign-in has ended. Reconnect your cloud drive.',
    wrongCredentials: 'Those details do not match an account on this server.',
    wrongPassword: 'That is not your password.',
    usernameTaken: 'That username is taken. Choose another.',
    invalid: 'The server did not accept what was sent.',
    tooLarge: 'A note is larger than the server accepts.',
    storageFull:
      'Your cloud drive is full. Delete notes that you no longer need, then tap Sync now.',
    diskFull: 'This device is out of storage. Free some space.',
    storage: 'This device’s storage could not be written to.',
  },
  location: {
    local: 'No account, and no network use',
    cloud: 'A copy stays on your sync server',
    footnote:
      'Synced notes are not end-to-end encrypted, so use a server that you trust.',
  },
  modes: {
    login: {
      title: 'Welcome to Inktally',
      message: 'Sign in to sync your notes.',
      action: 'Sign in',
      switch: 'Back to sign in',
    },
    register: {
      title: 'Create your account',
      message: 'A username and a password are all it takes. No e-mail address.',
      action: 'Create account',
      switch: 'Create an account',
    },
    recover: {
      title: 'Recover your account',
      message:
        'Enter the recovery code that you saved. Your other devices will be signed out.',
      action: 'Set new password',
      switch: 'Forgot your password?',
    },
  },
  fields: {
    username: 'Username',
    password: 'Password',
    newPassword: 'New password',
    recoveryCode: 'Recovery code',
    serverUrl: 'Server address',
    show: 'Show password',
    hide: 'Hide password',
  },
  rules: {
    username:
      'Use {{minName}} to {{maxName}} characters, with no spaces or emoji.',
    password: 'Enter your password.',
    newPassword: 'Use {{minPassword}} to {{maxPassword}} characters.',
    recoveryCode: 'Enter your recovery code.',
    serverUrl:
      'Enter your sync server’s address, such as https://sync.example.com.',
    https: 'Use https. Plain http is only for a server on your own network.',
  },
  code: {
    title: 'Save your recovery code',
    message:
      'It is the only way back in if you forget your password, and it is shown only this once.',
    saved: 'I have saved it',
  },
  tasks: {
    changePassword: {
      title: 'Change password',
      message:
        'Enter your password, then a new one. Your other devices will need to sign in again.',
      action: 'Change password',
      done: 'Password changed',
    },
    replaceCode: {
      title: 'New recovery code',
      message:
        'If you have lost your code, make a new one. The old one will stop working.',
      action: 'Make a new code',
      done: 'The old code no longer works',
    },
    deleteAccount: {
      title: 'Delete account',
      message:
        'This removes your account and all its notes from the server, for good. The notes on your devices stay there.',
      action: 'Delete account',
      done: 'Account deleted',
    },
  },
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect your cloud drive?',
    message:
      'Your notes stay on this device and on the server, but stop syncing.',
    unsent_one: '{{count, number}} note has not been synced yet.',
    unsent_other: '{{count, number}} notes have not been synced yet.',
  },
  choice: {
    title: 'These notes are from another account',
    message: 'Nothing is sent until you choose what to do with them.',
    owner: 'Notes on this device',
    account: 'Now signed in as',
    backUp: 'Create a backup first',
    add: 'Add them to this account',
    remove: 'Remove them from this device',
    confirmTitle_one: 'Remove {{count, number}} note from this device?',
    confirmTitle_other: 'Remove {{count, number}} notes from this device?',
    confirmMessage:
      'The other account keeps what was synced to it. Anything else is lost, unless you have made a backup.',
    confirm: 'Remove',
  },
};
