import NativeFormData from 'react-native/Libraries/Network/FormData';

// Node's FormData converts a file descriptor to text. Import this first: axios reads the global as it loads.
globalThis.FormData = NativeFormData;
