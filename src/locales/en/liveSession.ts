export const liveSessionStrings = {
  title: 'Live session',
  openSettings: 'Open Settings',
  notification: {
    title: 'Live session running',
    body: 'Wayfellow is measuring your distance. Your location stays on this phone.',
  },
  status: {
    running: 'Recording',
    paused: 'Paused',
    interrupted: 'Interrupted',
    finished: 'Finishing',
  },
  noGroup: {
    title: 'Walks count in a group',
    message: "Create or join one, and a live session will count toward that group's challenges.",
  },
  ready: {
    title: 'Ready to walk?',
    message: 'Watch your steps add up as you walk.',
    start: 'Start walking',
    motionTitle: 'Steps from motion',
    motionMessage: 'If your health app sees the same walk, it still counts once.',
    locationTitle: 'Distance from location',
    locationMessage: "It's optional, and your route never leaves this phone.",
    lockTitle: 'Made for pockets',
    lockMessage: 'The pocket lock dims the screen and ignores stray taps.',
  },
  motion: {
    denied: {
      title: 'Motion access is off',
      message:
        "A live session counts steps with your phone's motion sensor. Allow motion or physical activity in Settings, then try again.",
    },
    unavailable: {
      title: 'This phone has no step counter',
      message:
        'Live sessions need one. Steps that a watch or band adds to your health app still count.',
    },
  },
  location: {
    title: 'Counting steps only',
    denied: 'Allow location in Settings to measure distance and pace too.',
    approximate: 'Distance needs precise location, which you can turn on in Settings.',
    disabled: 'Location is switched off on this phone. Switch it on to measure distance too.',
    failed: "Location didn't start, so distance isn't being measured.",
  },
  figures: {
    steps_one: 'step',
    steps_other: 'steps',
    time: 'time',
    distance: 'Distance',
    pace: { km: 'Pace per km', mi: 'Pace per mile' },
    unmeasured: '–',
  },
  target: {
    progress: '{{value}} of {{target}} today',
    reached: "You've reached today's {{target}}",
  },
  controls: { pause: 'Pause', resume: 'Resume', stop: 'Stop', finish: 'Finish' },
  confirmStop: {
    title: 'Finish this walk?',
    message: 'It will be checked and added to your challenges.',
    action: 'Finish walk',
  },
  interrupted: {
    title: 'Your walk is saved',
    message: 'Recording stopped {{timeAgo}}. Carry on, or finish with what you have.',
  },
  noSteps: {
    title: 'No steps for {{count}} minutes',
    message:
      'Still walking? Some phones stop counting while the screen is off. The pocket lock keeps it on.',
  },
  tooFast: {
    title: 'Faster than walking',
    message: "These minutes won't count, but the rest of your walk will.",
  },
  saveFailed: {
    title: "This walk isn't being saved",
    message:
      'Your phone may be out of space. Free some up, and keep Wayfellow open until you finish.',
  },
  lock: {
    title: 'Pocket lock',
    action: 'Lock',
    unlock: 'Unlock',
    hold: 'Hold to unlock',
    confirm: 'Unlock now',
  },
  summary: {
    eyebrow: 'Your walk',
    tooFast_one: "{{count}} minute was faster than walking and doesn't count.",
    tooFast_other: "{{count}} minutes were faster than walking and don't count.",
    withoutSteps:
      'No steps were counted for {{count}} minutes. If you were walking with the screen off, try the pocket lock next time.',
    estimated: "{{distance}} is estimated from your steps, where location didn't measure it.",
    emptyTitle: 'No steps this time',
    emptyMessage:
      'There was nothing to send. Carry your phone in a hand or pocket so that it can feel your steps.',
    startAgain: 'Start again',
  },
  verdict: {
    pending: 'Pending',
    offline: "Saved on your phone. It will be sent when you're back online.",
    sending: 'Saved on your phone. It will be sent as soon as we can reach the server.',
    checking: "We're checking your walk. You can leave this screen.",
    verified: 'Verified',
    verifiedMessage: 'This walk counts toward your challenges.',
    partlyVerifiedMessage: 'This walk counts toward your challenges, except for one part.',
    rejected: 'Not counted',
    partlyRejected: 'The part that was left out',
  },
  queued: {
    title: '{{status}}: {{steps}} on {{date}}',
    failed: 'Not sent',
    discardTitle: 'Discard this walk?',
    discardMessage: "It will be deleted from your phone, and that can't be undone.",
    discardAction: 'Discard walk',
  },
  bar: {
    running: 'Live session',
    paused: 'Session paused',
    interrupted: 'Resume or finish your walk',
    finished: 'Finish your walk',
    failed: "A walk wasn't sent",
    failedDetail: 'Retry or discard it',
    open: 'Open live session. {{title}}. {{detail}}',
  },
} as const;
