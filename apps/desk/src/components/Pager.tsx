import { TablePagination } from '@mui/material';

import type { Paging } from '../hooks';

interface Props {
  count: number;
  paging: Paging;
  onPaging: (paging: Paging) => void;
}

/** For a paged list that is no `DataTable`. */
export const Pager = ({ count, paging, onPaging }: Props) => (
  <TablePagination
    component="div"
    count={count}
    page={paging.page}
    rowsPerPage={paging.pageSize}
    rowsPerPageOptions={[]}
    onPageChange={(_, page) => onPaging({ ...paging, page })}
  />
);
