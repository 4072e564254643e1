export const recording = {
  title: 'Recordings',
  audio: 'Audio',
  notRecording: 'Not recording',
  recording: 'Recording',
  paused: 'Paused',
  start: 'Record',
  pause: 'Pause recording',
  resume: 'Resume',
  level: 'Microphone level',
  reminder: {
    title: 'Tell everyone present',
    message:
      'Say that the meeting is being recorded. The audio is kept with the minutes and cannot be removed.',
    confirm: 'Start recording',
  },
  banner: { recording: 'Recording the meeting', stopped: 'The meeting recording stopped' },
  notices: {
    denied: 'Allow access to the microphone to record the meeting.',
    foregroundOnly:
      'Keep Alçada open. To record with the screen locked, allow notifications, then pause and resume.',
    interrupted: 'A call or another app stopped the recording. The audio so far is kept; resume when ready.',
    failed: 'This phone could not record. End any call, check that there is free space, and try again.',
    meetingClosed:
      'Another secretary closed the meeting, so recording stopped. Audio not yet uploaded stays on this phone, where you can play or share it.',
  },
  part: 'Part {{number}}',
  partDetails: 'At {{time}} · length {{duration}}',
  truncatedPartDetails: 'At {{time}} · cut off, may not play',
  uploadTitle: 'Recording of {{date}}, {{time}}',
  fileName: 'recording-{{timestamp}}.{{extension}}',
  player: {
    play: 'Play',
    pause: 'Pause',
    rewind: 'Back {{seconds}} seconds',
    forward: 'Forward {{seconds}} seconds',
    position: 'Playback position',
    positionValue: '{{position}} of {{duration}}',
    share: 'Share recording',
    failed: 'This recording could not be played. Check your connection.',
    retry: 'Try again',
  },
};
