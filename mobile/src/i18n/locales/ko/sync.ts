import type { Korean } from '../../types';
import type { sync as english } from '../en/sync';

export const sync: Korean<typeof english> = {
  title: '클라우드 동기화',
  starting: '불러오는 중…',
  account: '계정',
  syncNow: '지금 동기화',
  lastSync: '마지막 동기화: {{time}}',
  neverSynced: '아직 동기화하지 않았어요',
  unsent_other: '메모 {{count, number}}개 대기 중',
  stopped: '동기화가 멈췄어요. 설정에서 다시 로그인해 주세요.',
  states: {
    off: {
      title: '어느 기기에서나 이어 쓰기',
      message:
        '쓰던 메모를 다른 기기에서 이어 쓰세요. 오프라인에서도 그대로 쓸 수 있어요.',
      action: '클라우드 드라이브 연결',
    },
    idle: {
      title: '모두 동기화했어요',
      message: '메모, 폴더, 태그, 색상이 자동으로 동기화돼요.',
    },
    syncing: { title: '동기화 중…', message: '그동안에도 계속 쓸 수 있어요.' },
    refused: {
      title: '일부를 동기화하지 못했어요',
      message: '바뀐 내용은 이 기기에 그대로 있어요.',
    },
    failed: {
      title: '동기화하지 못했어요',
      message: '메모는 이 기기에 그대로 있고, 자동으로 다시 시도해요.',
    },
    reconnect: {
      title: '클라우드 드라이브를 다시 연결해 주세요',
      message:
        '로그인이 만료됐어요. 메모는 이 기기에 그대로 있고, 다시 로그인하면 동기화돼요.',
      action: '다시 연결',
    },
  },
  failures: {
    unreachable: '서버에 연결할 수 없어요. 네트워크를 확인해 주세요.',
    timeout: '서버 응답이 너무 늦어요.',
    unavailable: '서버에 일시적인 문제가 있어요.',
    badAnswer: '이 주소에서 Inktally 서버를 찾지 못했어요.',
    rateLimited: '시도 횟수가 너무 많아요. 잠시 후 다시 시도해 주세요.',
    signedOut: '로그인이 만료됐어요. 클라우드 드라이브를 다시 연결해 주세요.',
    wrongCredentials: '입력한 정보와 일치하는 계정이 없어요.',
    wrongPassword: '비밀번호가 맞지 않아요.',
    usernameTaken: '이미 사용 중인 아이디예요.',
    invalid: '서버가 요청을 받아들이지 않았어요.',
    tooLarge: '서버가 받을 수 있는 크기를 넘는 메모가 있어요.',
    storageFull:
      '클라우드 드라이브가 가득 찼어요. 필요 없는 메모를 지우고 다시 동기화해 주세요.',
    diskFull: '기기의 저장 공간이 부족해요. 공간을 확보해 주세요.',
    storage: '기기에 저장하지 못했어요.',
  },
  location: {
    local: '계정도 네트워크도 쓰지 않아요',
    cloud: '동기화 서버에도 함께 보관해요',
    footnote:
      '동기화한 메모는 종단 간 암호화되지 않으니 믿을 수 있는 서버를 사용해 주세요.',
  },
  modes: {
    login: {
      title: '반가워요',
      message: '로그인하고 메모를 동기화하세요.',
      action: '로그인',
      switch: '로그인으로 돌아가기',
    },
    register: {
      title: '계정 만들기',
      message: '이메일 없이 아이디와 비밀번호만 있으면 돼요.',
      action: '가입하기',
      switch: '계정 만들기',
    },
    recover: {
      title: '계정 복구',
      message:
        '보관해 둔 복구 코드를 입력해 주세요. 다른 기기에서는 로그아웃돼요.',
      action: '비밀번호 재설정',
      switch: '비밀번호를 잊으셨나요?',
    },
  },
  fields: {
    username: '아이디',
    password: '비밀번호',
    newPassword: '새 비밀번호',
    recoveryCode: '복구 코드',
    serverUrl: '서버 주소',
    show: '비밀번호 보기',
    hide: '비밀번호 숨기기',
  },
  rules: {
    username: '공백과 이모지 없이 {{minName}}~{{maxName}}자로 입력해 주세요.',
    password: '비밀번호를 입력해 주세요.',
    newPassword: '{{minPassword}}~{{maxPassword}}자로 입력해 주세요.',
    recoveryCode: '복구 코드를 입력해 주세요.',
    serverUrl:
      '동기화 서버 주소를 https://sync.example.com 형식으로 입력해 주세요.',
    https:
      'https 주소를 입력해 주세요. http는 내부 네트워크에서만 쓸 수 있어요.',
  },
  code: {
    title: '복구 코드를 보관해 주세요',
    message:
      '비밀번호를 잊었을 때 계정을 되찾을 유일한 방법이에요. 지금 한 번만 보여 드려요.',
    saved: '보관했어요',
  },
  tasks: {
    changePassword: {
      title: '비밀번호 변경',
      message:
        '지금 쓰는 비밀번호와 새 비밀번호를 입력해 주세요. 다른 기기에서는 다시 로그인해야 해요.',
      action: '변경하기',
      done: '비밀번호를 바꿨어요',
    },
    replaceCode: {
      title: '복구 코드 재발급',
      message:
        '코드를 잃어버렸다면 새로 발급받으세요. 이전 코드는 쓸 수 없게 돼요.',
      action: '새 코드 받기',
      done: '이전 코드는 이제 쓸 수 없어요',
    },
    deleteAccount: {
      title: '계정 삭제',
      message:
        '계정과 서버에 있는 모든 메모가 영구 삭제돼요. 기기에 있는 메모는 그대로 남아요.',
      action: '계정 삭제',
      done: '계정을 삭제했어요',
    },
  },
  disconnect: {
    action: '연결 해제',
    title: '클라우드 연결을 해제할까요?',
    message: '메모는 이 기기와 서버에 그대로 남고, 동기화만 멈춰요.',
    unsent_other: '아직 동기화하지 않은 메모가 {{count, number}}개 있어요.',
  },
  choice: {
    title: '다른 계정의 메모가 있어요',
    message: '어떻게 할지 고르기 전에는 아무것도 보내지 않아요.',
    owner: '이 기기의 메모를 쓰던 계정',
    account: '지금 로그인한 계정',
    backUp: '먼저 백업하기',
    add: '이 계정에 추가',
    remove: '이 기기에서 삭제',
    confirmTitle_other: '메모 {{count, number}}개를 이 기기에서 삭제할까요?',
    confirmMessage:
      '이전 계정에 동기화한 내용은 그 계정에 남아요. 그 밖의 내용은 백업하지 않으면 사라져요.',
    confirm: '삭제',
  },
};
