import { compiledExtract } from "../../mapmaker/testing/extracts";

void compiledExtract(process.argv[2]).then(({ file }) => console.log(file));
