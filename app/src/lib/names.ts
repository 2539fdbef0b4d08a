const KOREAN_NAME_PATTERN = /^(?:남궁|황보|제갈|선우|독고|사공|서문|[가-힣])([가-힣]+)$/;

/** The given name of a Korean name; any other name, or a one-syllable given name, in full. */
export function getGreetingName(fullName: string): string {
  const givenName = KOREAN_NAME_PATTERN.exec(fullName)?.[1] ?? '';
  return givenName.length > 1 ? givenName : fullName;
}
