export const recording = {
  start: 'Start',
  startSolo: 'Start solo ride',
  backToRide: 'Back to ride',
  oneAtATime: 'Finish “{{title}}” before you start another ride.',
  locationRefused: 'Softpedal needs your precise location to record a ride.',
  storageFull: 'Your phone is full. Free some space to keep this ride.',
  soloTitle: {
    morning: 'Morning ride',
    afternoon: 'Afternoon ride',
    evening: 'Evening ride',
    night: 'Night ride',
  },
  progress: {
    out: 'Recording · {{distance}}',
    paused: 'Paused · {{distance}}',
  },
  audience: {
    everyone: 'Riders on this ride will see where you are.',
    followers: 'Only followers you allow on this ride will see where you are.',
    group:
      'On this ride, members of your groups and followers you allow will see where you are.',
    none: 'Nobody will see where you are, unless you send an SOS.',
  },
  needs: {
    location: {
      title: 'Precise location',
      reason:
        'Records your track. Only riders on the same ride and people with your link can see you, and never inside your security zones.',
    },
    background: {
      title: 'Location all the time',
      reason:
        'Keeps recording and sharing in the background, with the screen off. It ends when you finish.',
    },
    notifications: {
      title: 'Notifications',
      reason: 'Remind you to pause or finish, and tell you of an SOS.',
    },
  },
  ask: {
    permissions: { title: 'Before your first ride', proceed: 'Continue' },
    screenOn: {
      title: 'Keep the screen on',
      message:
        'Softpedal may not use your location in the background, so your ride is tracked only while the app is on screen. To ride with the phone in a pocket, allow location all the time.',
      remedy: 'Open Settings',
      proceed: 'Start anyway',
    },
    zone: {
      title: 'Starting from home?',
      message:
        'Anyone can join a public ride, and may see where you set off. A security zone hides you while you are near here.',
      remedy: 'Add a zone here',
      proceed: 'Start anyway',
    },
  },
  service: 'Your ride is being recorded.',
  closed: {
    title: 'Your ride was finished',
    body: 'It had been left running. What you rode is kept.',
  },
  reminders: {
    noGps: 'No GPS, so nothing is being recorded.',
    carried: {
      title: 'Finish your ride?',
      body: 'You seem to be in a car or train. That is not counted, and nobody sees where you are.',
    },
    pause: {
      title: 'Pause your ride?',
      body: 'You have not moved for 3 minutes.',
    },
    finish: {
      title: 'Finish your ride?',
      body: 'You have not moved for 15 minutes.',
    },
    resume: {
      title: 'Resume your ride?',
      body: 'You are moving again, and your ride is still paused.',
    },
  },
  uploads: {
    title: 'Uploads',
    view: 'View',
    recent: 'Recently uploaded',
    waiting_one: '{{count}} upload is waiting.',
    waiting_other: '{{count}} uploads are waiting.',
    failed_one: '{{count}} upload failed.',
    failed_other: '{{count}} uploads failed.',
    privacyFailed:
      'A privacy change was refused. Your position stays on this phone until you retry or discard it.',
    emptyTitle: 'Everything is uploaded',
    emptyMessage: 'What you record or write with no signal waits here.',
    automatic: 'What is queued uploads by itself once there is a signal.',
    discard: 'Discard',
    discardTitle: 'Discard this upload?',
    discardMessage: 'It will never be sent.',
    seePlans: 'See plans',
    states: {
      queued: 'Queued',
      uploading: 'Uploading',
      done: 'Done',
      failed: 'Failed',
    },
    kinds: {
      track: 'Track',
      regroup: 'Regroup point',
      sos: 'SOS',
      sosCleared: 'End of SOS',
      signal: 'Signal to the group',
      message: 'Message',
      reaction: 'Reaction',
      album: 'Change to an album',
      photo: 'Photo',
      voice: 'Voice note',
      post: 'Group post',
      profile: 'Profile',
      settings: 'Settings',
      zone: 'Security zone',
      contact: 'Emergency contact',
      sensor: 'Sensor',
    },
  },
  summary: {
    title: 'Ride summary',
    sharedRide: 'Shared ride',
    name: 'Ride name',
    distance: 'Distance',
    climb: 'Climb',
    moving: 'Moving',
    startPin: 'Start of the track',
    endPin: 'End of the track',
    noTrack: 'There is no track to show for this ride.',
    hiddenPart: 'The grey part is in a security zone. Only you see it.',
    notSaved: 'Not saved',
    pastLimit:
      'Your plan had no room for this ride. Until it is saved, it does not count towards your goals.',
    saved: 'Ride saved',
    savedLocally: 'Saved on this phone, and not uploaded yet',
    share: 'Share to group',
    exportGpx: 'Export GPX',
    needsUpload: 'This works once the track has been uploaded.',
    details: 'Ride details',
    media: 'Photos and voice notes',
    noMedia: 'None on this ride yet.',
    deleteMedium: {
      photo: 'Delete this photo?',
      voice: 'Delete this voice note?',
    },
    addPhoto: 'Add photo',
    takePhoto: 'Take a photo',
    choosePhoto: 'Choose from library',
  },
};
