import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  title: string;
  /** Shown under the title while collapsed. */
  summary?: string;
  /** Expands the content, for example when a field inside has an error. */
  mustExpand?: boolean;
  /** Expands the content once for each new defined value. The user can still collapse it. */
  expandKey?: object;
  children: ReactNode;
}

export function Disclosure({
  title,
  summary,
  mustExpand = false,
  expandKey,
  children,
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(mustExpand);
  const [handledKey, setHandledKey] = useState<object>();

  if (mustExpand && !isExpanded) setIsExpanded(true);
  if (expandKey && expandKey !== handledKey) {
    setHandledKey(expandKey);
    setIsExpanded(true);
  }

  return (
    <View className="gap-3">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-touch flex-row items-center gap-3 rounded-control active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          {!isExpanded && summary ? (
            <Text variant="caption" color="quiet">
              {summary}
            </Text>
          ) : null}
        </View>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="soft" />
      </Pressable>
      {isExpanded && <View className="gap-4">{children}</View>}
    </View>
  );
}
