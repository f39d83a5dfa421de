package httpapi

import "net/http"

func (s *server) getAppleAssociation(w http.ResponseWriter, _ *http.Request) {
	appIDs := s.Config.AppLinks.AppleAppIDs
	if len(appIDs) == 0 {
		writeProblem(w, http.StatusNotFound, "no iOS app is configured")
		return
	}
	writeJSON(w, http.StatusOK, "application/json", map[string]any{
		"applinks": map[string]any{
			"details": []map[string]any{{
				"appIDs":     appIDs,
				"components": []map[string]string{{"/": "/s/*"}},
			}},
		},
	})
}

// getAndroidAssociation lists no path: on Android, the app's intent filter selects /s/.
func (s *server) getAndroidAssociation(w http.ResponseWriter, _ *http.Request) {
	links := s.Config.AppLinks
	if links.AndroidPackageName == "" {
		writeProblem(w, http.StatusNotFound, "no Android app is configured")
		return
	}
	writeJSON(w, http.StatusOK, "application/json", []map[string]any{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             links.AndroidPackageName,
			"sha256_cert_fingerprints": links.AndroidFingerprints,
		},
	}})
}
