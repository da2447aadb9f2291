import type { ReactNode } from "react";
import { Keyboard, Platform, ScrollView, TextInput, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { getInputClasses } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { CLAUSE_TOPICS, type ClauseTopic } from "@/data/clauseTopics";
import type { ContractSearch } from "@/hooks/useContractSearch";
import { usePalette } from "@/hooks/usePalette";

const MAX_QUERY_LENGTH = 200;

interface Props {
  search: ContractSearch;
}

export function SearchBar({ search: { query, setQuery, moveMatch } }: Props): ReactNode {
  const palette = usePalette();
  // Enter steps through the matches in a browser. On a phone it only closes the keyboard.
  const submitProps = Platform.OS === "web" && {
    blurOnSubmit: false,
    onSubmitEditing: () => moveMatch(1),
  };

  function toggleTopic(topic: ClauseTopic): void {
    Keyboard.dismiss();
    setQuery(topic === query ? "" : topic);
  }

  return (
    <View className="pt-1">
      <View className="mx-gutter justify-center">
        <TextInput
          aria-label="Search"
          placeholder="Search the text"
          placeholderTextColor={palette.quiet}
          value={typeof query === "string" ? query : ""}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          className={`py-2.5 pl-[40px] font-body text-input text-strong ${getInputClasses(false)}`}
          {...submitProps}
        />
        <View className="pointer-events-none absolute left-[13px]">
          <Icon name="search" color="quiet" />
        </View>
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-gutter py-1"
      >
        {CLAUSE_TOPICS.map((topic) => (
          <Chip
            key={topic.label}
            label={topic.label}
            isSelected={topic === query}
            onPress={() => toggleTopic(topic)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
