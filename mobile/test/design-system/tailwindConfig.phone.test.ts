import { Platform } from 'react-native';
import resolveConfig from 'tailwindcss/resolveConfig';
import tailwindConfig from '../../tailwind.config';

test('font classes resolve to the bundled Noto fonts under the native preset', () => {
  // NativeWind's Metro plugin sets this variable to select the preset.
  process.env.NATIVEWIND_OS = Platform.OS;

  expect(resolveConfig(tailwindConfig).theme.fontFamily).toMatchObject({
    sans: 'NotoSansKR-Regular',
    serif: 'NotoSerifKR-Medium',
    strong: 'NotoSansKR-Bold',
  });
});
