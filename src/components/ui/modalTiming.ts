import { Platform } from "react-native";

const IOS_DISMISSAL_MS = 400;

/** iOS refuses to present a modal or a system sheet while another one is animating out. */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === "ios") await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
}
