export function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user' } });
}

export function closeWebcam(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}
