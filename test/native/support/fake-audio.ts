// Replaces expo-audio, whose native classes jest-expo does not provide.

export const RecordingPresets = { HIGH_QUALITY: {} };

export const fakeRecorder = {
  uri: 'file:///cache/recording.m4a',
  isRecording: false,
  addListener: () => ({ remove() {} }),
  prepareToRecordAsync: async () => {},
  getStatus: () => ({ isRecording: fakeRecorder.isRecording, durationMillis: 5000 }),
  record() {
    fakeRecorder.isRecording = true;
  },
  async stop() {
    fakeRecorder.isRecording = false;
  },
};

const fakePlayer = { addListener: () => ({ remove() {} }), pause() {} };

export const useAudioRecorder = () => fakeRecorder;
export const useAudioPlayer = () => fakePlayer;
export const setAudioModeAsync = async () => {};
export const getRecordingPermissionsAsync = async () => ({ status: 'granted', granted: true });
export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;
