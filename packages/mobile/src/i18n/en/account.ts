export const account = {
  settings: {
    title: 'Settings',
    display: 'Display',
    safety: 'Safety and privacy',
    phone: 'This phone',
    account: 'Account',
    help: 'Help',
    zones: 'Security zones',
    zoneCount_zero: 'Hide your position near home or work',
    zoneCount_one: '{{count}} zone',
    zoneCount_other: '{{count}} zones',
    contacts: 'Emergency contacts',
    contactCount_zero: 'Who hears of your SOS',
    contactCount_one: '{{count}} contact',
    contactCount_other: '{{count}} contacts',
    sensorCount_zero: 'Rear radar and power meter',
    sensorCount_one: '{{count}} sensor paired',
    sensorCount_other: '{{count}} sensors paired',
    uploads: 'Uploads',
    uploadsWhileRiding: 'The rest of your ride uploads when you finish',
    uploadCount_zero: 'Everything is uploaded',
    uploadCount_one: '{{count}} not sent yet',
    uploadCount_other: '{{count}} not sent yet',
  },
  profile: {
    title: 'Edit profile',
    removePhoto: 'Remove photo',
    signedInAs:
      'You sign in as {{email}}. Other riders never see this address.',
  },
  language: 'Language',
  style: {
    title: 'App style',
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  sharing: {
    title: 'Live sharing',
    intro:
      'Unless you send an SOS or a follow-me link, only riders on the same ride can see you. Nobody does inside a security zone.',
    everyone: {
      name: 'Everyone on the ride',
      meaning:
        'They see your position and speed. Followers see what you granted them.',
    },
    group: {
      name: 'My groups',
      meaning:
        'Riders who share a group with you see your position and speed. Followers see what you granted them.',
    },
    followers: {
      name: 'Followers only',
      meaning: 'Each sees what you granted them. Others see “Not sharing”.',
    },
    none: {
      name: 'Nobody',
      meaning: 'Everyone sees “Not sharing”, unless you send an SOS.',
    },
  },
  alerts: {
    title: 'Notifications',
    off: 'Turned off on this phone',
    offNotice:
      'Notifications are turned off on this phone, so none of these will show, and neither will an SOS.',
    turnOn: 'Turn on',
    sosAlways:
      'SOS alerts cannot be switched off. To silence one chat, mute it there.',
    rideReminders: {
      name: 'Ride reminders',
      meaning: 'Before a ride that you are going on',
    },
    rideChanges: {
      name: 'Ride changes',
      meaning: 'A new time, place or route, or a cancellation',
    },
    rideMail: {
      name: 'E-mail as a backup',
      meaning: 'When this app misses a cancellation, a move or a freed place',
    },
    invitations: {
      name: 'Invitations',
      meaning: 'When you are invited to a ride',
    },
    followRequests: {
      name: 'Follow requests',
      meaning: 'When a rider asks to follow you',
    },
    messages: { name: 'Messages', meaning: 'Direct, group and ride chats' },
    crewStarting: {
      name: 'Crew starting',
      meaning: 'When your crew starts to ride',
    },
    offTheBack: {
      name: 'Off the back',
      meaning: 'When a rider falls far behind the group',
    },
  },
  passkeys: {
    title: 'Passkeys',
    intro:
      'Sign in with your face, fingerprint or screen lock, with no code to wait for.',
    empty: 'No passkeys yet',
    unnamed: 'Passkey',
    addedOn: 'Added {{date}}',
    usedOn: 'Last used {{date}}',
    add: 'Add a passkey',
    added: 'Passkey added',
    unsupported: 'This phone cannot make passkeys.',
    notMade:
      'The phone made no passkey. It may have one for this account already.',
    notFound:
      'This phone has no passkey for Softpedal. Sign in by e-mail instead.',
    signIn: 'Sign in with a passkey',
    remove: {
      label: 'Remove {{name}}',
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. A code by e-mail always works.',
    },
  },
  tiers: { free: 'Free', plus: 'Plus' },
  allowances: {
    rides: 'Rides',
    routes: 'Saved routes',
    storageBytes: 'Photos and voice notes',
    unlimited: 'Unlimited',
    usedOf: '{{used}} of {{limit}}',
  },
  subscription: {
    title: 'Subscription',
    yourPlan: 'Your plan',
    usage: 'Usage',
    getPlus: 'Get Plus',
    manage: 'To change or cancel it, open the subscriptions in your app store.',
    standing: {
      free: 'Live tracking, SOS and chat are free.',
      lapsed: 'Plus has ended. Everything that you saved is still here.',
      renews: 'Renews on {{date}}.',
      ends: 'Runs until {{date}}.',
      pastDue:
        'The last payment failed. Update it in your app store to keep Plus.',
    },
  },
  storage: {
    title: 'Free up space',
    detail: 'See and delete your photos and voice notes',
    empty: 'No photos or voice notes',
    emptyMessage:
      'What you upload on rides, in groups and in chats is listed here.',
    photo: 'Photo',
    voice: 'Voice note',
    delete: {
      photo: 'Delete the photo from {{date}}',
      voice: 'Delete the voice note from {{date}}',
      title: 'Delete it for good?',
      message:
        'It also disappears from the rides, posts and chats that show it.',
    },
  },
  paywall: {
    title: 'Softpedal Plus',
    intro: 'Room for every ride, route and photo.',
    met: {
      rides: 'You have used all {{limit}} rides of the Free plan.',
      routes: 'You have saved all {{limit}} routes of the Free plan.',
      storageBytes: 'Your {{limit}} for photos and voice notes is full.',
    },
    prioritySupport: 'Priority support',
    earlyAccess: 'Early access to new features',
    included: 'Included',
    notIncluded: 'Not included',
    comparison: '{{feature}}. Free: {{free}}. Plus: {{plus}}.',
    period: { month: 'Monthly', year: 'Yearly' },
    price: { month: '{{price}} a month', year: '{{price}} a year' },
    subscribe: 'Subscribe',
    restore: 'Restore purchase',
    terms:
      'It renews until you cancel it in your app store. If Plus ends, nothing that you saved is deleted.',
    unavailable: 'Purchases are unavailable in this version of the app.',
    alreadyPlus: 'You have Plus.',
  },
  purchase: {
    active: 'Welcome to Plus',
    cancelled: 'The checkout was cancelled. Your plan is unchanged.',
    refused: 'The store refused the payment. Your plan is unchanged.',
    unreachable: 'The store cannot be reached. Your plan is unchanged.',
    none: 'The store has no purchase to restore.',
    taken: 'This purchase belongs to another Softpedal account.',
    unconfirmed: 'The store did not confirm this purchase.',
    waiting:
      'Your purchase is safe. Plus starts as soon as Softpedal can confirm it, and you need not pay again.',
  },
  support: {
    title: 'Support',
    intro: 'Tell us what went wrong or what you miss. We reply to {{email}}.',
    priority: 'Priority',
    priorityNotice: 'With Plus, your message is marked as a priority.',
    attachLog: 'Attach the error log',
    logHint:
      'What has failed on this phone lately. It holds no positions or messages.',
    subject: 'Subject (optional)',
    message: 'Message',
    send: 'Send',
    sent: 'Your message was sent.',
  },
  export: {
    title: 'Export my data',
    detail: 'Your tracks, routes, messages and photos in one zip file',
    working: 'Preparing your copy…',
  },
  about: {
    title: 'About',
    rules: 'Community rules',
    respect: {
      name: 'Be good company',
      meaning:
        'Post nothing abusive, hateful, sexual or unlawful, and no spam.',
    },
    privacy: {
      name: 'Keep others’ whereabouts private',
      meaning:
        'Do not pass on where a rider is or lives without their consent.',
    },
    reporting: {
      name: 'Report and block',
      meaning:
        'You can report any message, post, ride, route, group or rider, and block any rider. What breaks these rules is removed.',
    },
    road: {
      name: 'The road comes first',
      meaning:
        'A route or a radar can be wrong, and an SOS does not call the emergency services.',
    },
    credits: 'Map data',
    licence: 'Under the Open Database Licence',
  },
  signOut: {
    label: 'Sign out',
    plain: {
      title: 'Sign out?',
      message:
        'Your account stays as it is. Nothing of it is left on this phone.',
      confirm: 'Sign out',
    },
    sos: {
      title: 'Your SOS is still on',
      message:
        'Signing out does not end it, and those who were alerted stop seeing where you are.',
      confirm: 'Sign out anyway',
    },
    unsentSos: {
      title: 'Your SOS has not gone out',
      message: 'If you sign out now, this phone stops trying to send it.',
      confirm: 'Sign out anyway',
    },
    unsentOk: {
      title: 'Your “I’m OK” has not gone out',
      message:
        'If you sign out now, your SOS stays on for everyone who was alerted.',
      confirm: 'Sign out anyway',
    },
    riding: {
      title: 'You are recording a ride',
      message: 'Signing out finishes it, and the group no longer sees you.',
      confirm: 'Finish and sign out',
    },
    unsent: {
      title: 'Some things are not uploaded yet',
      message:
        'They are only on this phone, and are lost if you sign out now. Uploads in Settings lists them.',
      confirm: 'Sign out and lose them',
    },
    receipt: {
      title: 'Your purchase is not confirmed yet',
      message:
        'If you sign out now, choose “Restore purchase” when you are back.',
      confirm: 'Sign out',
    },
  },
  deletion: {
    title: 'Delete my account',
    warning: 'This takes effect at once and cannot be undone.',
    removedTitle: 'What is removed',
    removed:
      'Your profile, e-mail address, passkeys, settings, tracks, solo rides, routes that are not public, security zones, emergency contacts, messages, posts, photos and voice notes.',
    keptTitle: 'What stays',
    kept: 'Routes that you published, and rides that others joined, stay for those riders without your name. So do your notes on stops.',
    subscription:
      'A Plus subscription runs until you cancel it in your app store.',
    action: 'Delete my account for good',
    question: 'Delete the account of {{email}}?',
    done: 'Your account has been deleted.',
  },
};
