import { useWindowDimensions } from 'react-native';

const minRegularSize = { width: 360, height: 640 };

/** True on phones where decoration has to give way to controls. */
export function useIsSmallScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return width < minRegularSize.width || height < minRegularSize.height;
}
