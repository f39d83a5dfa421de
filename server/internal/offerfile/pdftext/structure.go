package pdftext

func validateStructure(data []byte) error { return nil }
