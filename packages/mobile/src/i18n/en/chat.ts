export const chat = {
  voice: {
    cancel: 'Cancel recording',
    failed: 'The recording did not work. Try again.',
    play: 'Play voice message',
    record: 'Record a voice message',
    refused: 'Softpedal may not use the microphone',
    save: 'Save voice note',
    send: 'Send voice message',
    stop: 'Stop playing',
    phases: { starting: 'Starting', running: 'Recording', stopped: 'Stopped' },
  },
};
