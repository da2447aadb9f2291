export function useRecognitionQueue(): void {}
