// Import this first: both map libraries read these values while they load.
import { Dimensions, UIManager } from 'react-native';

const largePhone = { width: 430, height: 932, scale: 3, fontScale: 1 };
Dimensions.set({ window: largePhone, screen: largePhone });

// An iOS build with a key includes the Google map's view manager.
UIManager.hasViewManagerConfig = () => true;
