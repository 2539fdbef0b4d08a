import type { Translation } from '../en';

export const permissions: Translation['permissions'] = {
  title: '접근 권한',
  continue: '계속',
  openSettings: '설정 열기',
  deniedMessage: '휴대폰 설정에서 허용해 주세요. 간편비밀번호와 생체인증은 그대로 쓸 수 있어요.',
  notice:
    '처음 필요할 때 요청해요. 필수 권한은 인증서 로그인에, 카메라는 사진 촬영에 필요해요. 나머지 기능은 허용하지 않아도 쓸 수 있어요.',
  noneApply: '이 기기에는 없는 권한이라 따로 허용할 필요가 없어요.',
  statuses: { granted: '허용', denied: '거부', undetermined: '요청 전', notApplicable: '해당 없음' },
  phone: {
    title: '전화번호(필수)',
    request: '전화번호 권한을 허용해 주세요',
    purpose: '앱 위·변조를 확인하고 로그인한 휴대폰을 기록해요. 전화를 걸지는 않아요.',
    denied: '인증서로 로그인하려면 전화번호 권한이 필요해요',
    missing: '전화번호 권한이 필요해요',
  },
  storage: {
    title: '저장공간(필수)',
    request: '저장공간 권한을 허용해 주세요',
    purpose: '직접 고른 공동인증서 파일을 읽어요.',
    denied: '인증서를 가져오려면 저장공간 권한이 필요해요',
    missing: '저장공간 권한이 필요해요',
  },
  camera: {
    title: '카메라(선택)',
    purpose: '보험금 청구 서류, 신분증, 프로필 사진을 촬영해요.',
    denied: '카메라 권한이 꺼져 있어요',
    alternative: '앨범에서 고르거나, 저장해 두고 나중에 이어서 할 수 있어요.',
  },
  photos: { title: '사진(선택)', purpose: '직접 고른 사진만 전달받아요.' },
};
