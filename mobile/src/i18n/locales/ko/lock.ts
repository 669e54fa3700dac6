import type { Korean } from '../../types';
import type { lock as english } from '../en/lock';

export const lock: Korean<typeof english> = {
  title: '앱 잠금',
  detail: '얼굴, 지문 또는 기기 암호',
  needsPasscode: '기기 암호가 필요해요',
  paused: '기기 암호가 없어 잠기지 않아요',
  setPasscode: '기기 설정에서 암호를 먼저 설정해 주세요.',
  turnOn: '앱 잠금 켜기',
  turnOff: '앱 잠금 끄기',
  prompt: '메모 잠금 해제',
  locked: '메모가 잠겨 있어요',
  hint: '기기 잠금을 풀 때와 같은 방법으로 열 수 있어요.',
  refused: '잠금이 해제되지 않았어요. 다시 시도해 주세요.',
  unlock: '잠금 해제',
  hideFailed: '앱 전환 화면에서 메모를 가리지 못했어요.',
};
