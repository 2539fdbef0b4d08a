export { default as pretendardRegular } from 'pretendard/dist/public/static/Pretendard-Regular.otf';
export { default as pretendardSemiBold } from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
