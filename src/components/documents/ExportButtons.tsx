import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useServices } from "@/context/AppContext";
import { useBusyTask } from "@/hooks/useBusyTask";
import { useToast } from "@/hooks/useToast";

const PRINT_FAILED_MESSAGE = "Couldn't print. Try again.";
const EXPORT_FAILED_MESSAGE = "Couldn't create the file. Try again.";

interface Props {
  /** The file name without its extension. */
  baseName: string;
  /** The render functions run only on a press. */
  renderHtml: () => string;
  renderCsv?: () => Promise<string>;
}

export function ExportButtons({ baseName, renderHtml, renderCsv }: Props): ReactNode {
  const { printer, fileExporter } = useServices();
  const { printHtml, renderPdf } = printer;
  const showToast = useToast();
  const [isBusy, runBusyTask] = useBusyTask();

  function runTask(task: () => Promise<void>, failureMessage: string): Promise<void> {
    return runBusyTask(async () => {
      try {
        await task();
      } catch (error) {
        console.warn("Document export failed.", error);
        showToast({ message: failureMessage, isError: true });
      }
    });
  }

  function exportFile(
    extension: string,
    mime: string,
    renderContent: () => Promise<string | Uint8Array>,
  ): Promise<void> {
    return runTask(async () => {
      const content = await renderContent();
      await fileExporter.exportFile({ name: `${baseName}.${extension}`, mime, content });
    }, EXPORT_FAILED_MESSAGE);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {renderPdf && (
        <Button
          variant="primary"
          icon="share"
          label="Share PDF"
          className="grow"
          isBusy={isBusy}
          onPress={() => exportFile("pdf", "application/pdf", () => renderPdf(renderHtml()))}
        />
      )}
      <Button
        variant={renderPdf ? "secondary" : "primary"}
        icon="printer"
        label={renderPdf ? "Print" : "Print or save PDF"}
        className="grow"
        isBusy={isBusy}
        onPress={() => runTask(() => printHtml(renderHtml()), PRINT_FAILED_MESSAGE)}
      />
      {renderCsv && (
        <Button
          label="CSV"
          aria-label="Export CSV"
          className="grow"
          isBusy={isBusy}
          onPress={() => exportFile("csv", "text/csv", renderCsv)}
        />
      )}
    </View>
  );
}
