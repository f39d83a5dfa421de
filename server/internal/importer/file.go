package importer

import (
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"tierline.app/server/internal/offerfile"
)

// File is a named input that is read only when its turn comes, so that a batch
// does not hold every file in memory.
type File struct {
	Name string
	// An error from Read rejects the file.
	Read func() ([]byte, error)
}

// NewFile returns a File whose content is already in memory.
func NewFile(name string, content []byte) File {
	return File{Name: name, Read: func() ([]byte, error) { return content, nil }}
}

// FindFiles expands paths. A directory contributes, recursively and in lexical
// order, its files that have a supported extension and are not hidden. Any
// other path is returned as it is, so that importing it reports its fault.
func FindFiles(paths []string) ([]File, error) {
	var files []File
	for _, path := range paths {
		if info, err := os.Stat(path); err != nil || !info.IsDir() {
			files = append(files, newLocalFile(path))
			continue
		}
		found, err := findFilesInDirectory(path)
		if err != nil {
			return nil, fmt.Errorf("list directory %q: %w", path, err)
		}
		if len(found) == 0 {
			return nil, fmt.Errorf("directory %q has no .pdf, .csv, .tsv or .xlsx file", path)
		}
		files = append(files, found...)
	}
	return files, nil
}

func findFilesInDirectory(directory string) ([]File, error) {
	var files []File
	err := fs.WalkDir(os.DirFS(directory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || path == "." {
			return err
		}
		// Excel keeps a lock file called ~$NAME.xlsx beside an open workbook.
		isHidden := strings.HasPrefix(entry.Name(), ".") || strings.HasPrefix(entry.Name(), "~$")
		if isHidden && entry.IsDir() {
			return fs.SkipDir
		}
		if !isHidden && !entry.IsDir() && offerfile.HasSupportedExtension(path) {
			files = append(files, newLocalFile(filepath.Join(directory, path)))
		}
		return nil
	})
	return files, err
}

func newLocalFile(path string) File {
	return File{Name: path, Read: func() ([]byte, error) {
		file, err := os.Open(path) //nolint:gosec // The operator names the path.
		if err != nil {
			return nil, err
		}
		defer file.Close()
		return io.ReadAll(io.LimitReader(file, offerfile.MaxFileBytes+1))
	}}
}
