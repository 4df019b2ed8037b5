import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while another screen or another app is in front, so that the camera is released. */
export const useIsCameraActive = () => {
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsInBackground(appState === 'background')
    );
    return () => subscription.remove();
  }, []);
  return isFocused && !isInBackground;
};
