export default function PasskeySignIn(): null {
  return null;
}
