import { router } from "expo-router";

/** `dismissTo` is a stack action, so it cannot leave a sibling tab. */
export function openPassList(): void {
  if (router.canDismiss()) router.dismissTo("/");
  else router.navigate("/");
}
