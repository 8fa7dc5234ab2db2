import { MAX_UPLOAD_BYTES } from "@/constants/limits";

import { buildUploadOptions } from "./uploads";

const buildFile = (byteCount: number) => ({
  name: "bookings.csv",
  content: new Blob(["a".repeat(byteCount)]),
});

it("sends a file at the size limit in the multipart field", () => {
  const formData = buildUploadOptions(buildFile(MAX_UPLOAD_BYTES)).bodySerializer();

  expect(formData.getAll("file")).toMatchObject([{ name: "bookings.csv", size: MAX_UPLOAD_BYTES }]);
});

it("refuses a file over the size limit", () => {
  expect(() => buildUploadOptions(buildFile(MAX_UPLOAD_BYTES + 1))).toThrow("payload_too_large");
});
