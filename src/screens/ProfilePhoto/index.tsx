export function ProfilePhotoScreen(): null {
  return null;
}
