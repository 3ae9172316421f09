import { createMicrophone } from '../audio/microphone';

test('a recorder that the system paused is reported as not recording', () => {
  const recorder = {
    isRecording: false,
    getStatus: () => ({ isRecording: true, durationMillis: 5000 }),
  };

  const status = createMicrophone(recorder).getStatus();

  expect(status).toEqual({ isRecording: false, durationMillis: 5000 });
});
