export interface Acknowledged {
  /** The download counter when the server took the record as it now stands; null while it has not. */
  acknowledgedAtDownload: number | null;
}

/** A download that began after the server took the record has it, or something newer. */
export const isInDownload = ({ acknowledgedAtDownload }: Acknowledged, download: number): boolean =>
  acknowledgedAtDownload !== null && download > acknowledgedAtDownload;
