export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion ${formatVersion} is newer than this app supports.`);
  }
}

export class ValueTooLargeError extends Error {
  constructor(key: string, maxBytes: number) {
    super(`The value of key "${key}" exceeds ${maxBytes} bytes.`);
  }
}
