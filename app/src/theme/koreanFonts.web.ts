// Browsers read WOFF2, whose subset is a sixth of the size of the OTF that phones need.
export { default as pretendardRegular } from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
export { default as pretendardSemiBold } from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';
