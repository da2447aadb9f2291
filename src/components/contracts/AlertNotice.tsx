import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A notice that screen readers announce when it appears. */
export function AlertNotice(props: Props): ReactNode {
  useAnnouncement(`${props.title} ${props.message}`);
  return (
    <View role="alert">
      <Notice tone="attention" {...props} />
    </View>
  );
}
