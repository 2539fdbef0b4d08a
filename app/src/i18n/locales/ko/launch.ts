import type { Translation } from '../en';

export const launch: Translation['launch'] = {
  modified: {
    title: '변조된 기기에서는 앱을 실행할 수 없어요',
    message: '자산 보호를 위해 루팅하거나 탈옥하지 않은 휴대폰에서 공식 앱을 이용해 주세요.',
    action: '공식 앱 받기',
  },
  update_required: {
    title: '업데이트가 필요해요',
    message: '더 이상 지원하지 않는 버전이에요. 계약과 설정은 그대로 유지돼요.',
    action: '업데이트',
  },
};
