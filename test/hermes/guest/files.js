/** bundle.js fills this with the data files under core/, one character a byte. */
export default {};
