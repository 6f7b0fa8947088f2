export function chooseAdapter(name: string, importer: string, platform: string): string;
