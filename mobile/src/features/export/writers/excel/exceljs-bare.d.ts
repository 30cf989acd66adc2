declare module 'exceljs/dist/exceljs.bare.min.js' {
  const excelJs: typeof import('exceljs');
  export default excelJs;
}
