import type { ReactNode } from "react";

import { ChooseStep } from "./components/ChooseStep";
import { DoneStep } from "./components/DoneStep";
import { PreviewStep } from "./components/PreviewStep";
import { ProgressStep } from "./components/ProgressStep";
import { useImportFlow } from "./useImportFlow";

export function ImportScreen(): ReactNode {
  const { step, chooseFile, previewFile, importFile } = useImportFlow();

  switch (step.name) {
    case "choose":
      return <ChooseStep error={step.error} onChooseFile={chooseFile} />;
    case "preview":
      return (
        <PreviewStep
          {...step}
          onChooseFile={chooseFile}
          onPreview={previewFile}
          onImport={importFile}
        />
      );
    case "done":
      return <DoneStep {...step} onPreview={previewFile} />;
    default:
      return <ProgressStep stage={step.name} />;
  }
}
